import type {Control} from 'react-hook-form';
import {useClaimCode} from '../../../api/claims';
import {
  Field,
  FormTextField,
  QueryContent,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {radii} from '../../../theme';
import type {ClaimFormValues} from '../claimForm';
import {CopyableCode, LARGE_CODE_HEIGHT} from './CopyableCode';

type CodeFieldsProps = {djId: string; control: Control<ClaimFormValues>};

export function CodeFields({djId, control}: CodeFieldsProps) {
  const codeQuery = useClaimCode(djId);
  return (
    <>
      <Field
        label="1. Add this code to your bio or a post"
        hint="Use a public page that is clearly yours.">
        <QueryContent
          query={codeQuery}
          isCompact
          skeleton={
            <SkeletonGroup>
              <Skeleton height={LARGE_CODE_HEIGHT} radius={radii.card} />
            </SkeletonGroup>
          }>
          {code => <CopyableCode code={code} isLarge />}
        </QueryContent>
      </Field>
      <FormTextField
        control={control}
        name="evidenceUrl"
        label="2. Link to where you posted it"
        placeholder="https://"
        icon="link-variant"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
