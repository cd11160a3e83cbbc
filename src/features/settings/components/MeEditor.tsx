import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';

import {getErrorMessage} from '../../../api/apiError';
import type {useUpdateMe} from '../../../api/me';
import {
  Banner,
  Button,
  FormScreen,
  StackHeader,
  StickyFooter,
} from '../../../components';

type MeEditorProps = {
  title: string;
  updateMe: ReturnType<typeof useUpdateMe>;
  hasChanges: boolean;
  isValid?: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** A form over the account, which closes once `updateMe` has succeeded. */
export function MeEditor({
  title,
  updateMe,
  hasChanges,
  isValid = true,
  onSave,
  children,
}: MeEditorProps) {
  const navigation = useNavigation();
  const isSaved = updateMe.isSuccess;

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      hasUnsavedChanges={hasChanges && !isSaved}
      footer={
        <StickyFooter>
          {updateMe.isError && (
            <Banner tone="danger" title={getErrorMessage(updateMe.error)} />
          )}
          <Button
            label="Save"
            isDisabled={!hasChanges || !isValid}
            isLoading={updateMe.isPending}
            onPress={() => onSave()}
          />
        </StickyFooter>
      }>
      {children}
    </FormScreen>
  );
}
