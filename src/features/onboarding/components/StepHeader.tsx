import {StackHeader, StepIndicator} from '../../../components';

const STEP_COUNT = 3;

export type StepProps = {onBack: () => void; onNext: () => void};

export function StepHeader({step, onBack}: {step: number; onBack: () => void}) {
  return (
    <StackHeader
      center={<StepIndicator step={step} stepCount={STEP_COUNT} />}
      onBack={onBack}
    />
  );
}
