import { updateUserSchema } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/accountsApi';
import { Screen } from '../../components';
import { useAppDispatch, useAppSelector, useSchemaForm } from '../../hooks';
import { selectUser, userUpdated } from '../../store/slices/sessionSlice';
import { NameField } from '../auth/accountFields';
import type { ScreenProps } from '../routeTypes';
import { FormCard } from '../shared/FormCard';
import { UnsavedChangesGuard } from '../shared/UnsavedChangesGuard';

export function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const [updateUser] = useUpdateUserMutation();
  const { control, hasUnsavedChanges, ...submission } = useSchemaForm(updateUserSchema, {
    defaultValues: { name: user?.name },
    async onSubmit(values) {
      dispatch(userUpdated(await updateUser(values).unwrap()));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('profile.changeName')} onBack={navigation.goBack}>
      <FormCard submitLabel={t('common.save')} submission={submission}>
        <NameField
          control={control}
          name="name"
          autoFocus
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
      <UnsavedChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
