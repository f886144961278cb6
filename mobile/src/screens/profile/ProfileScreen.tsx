import { formatPhone, type Language } from '@vakta/core';
import { useTranslation } from 'react-i18next';
import { useUpdateUserMutation } from '../../api/accountsApi';
import { Avatar, Banner, Row, RowGroup, Screen, SectionLabel, SectionNote } from '../../components';
import { useAppDispatch, useAppSelector, useToast } from '../../hooks';
import { languageSelected } from '../../store/slices/preferencesSlice';
import { selectUser, userUpdated } from '../../store/slices/sessionSlice';
import { LanguageChips } from '../auth/LanguageChips';
import { PushSettings } from '../push/PushSettings';
import type { ScreenProps } from '../routeTypes';
import { AccountActions } from './AccountActions';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const user = useAppSelector(selectUser);
  const [updateUser] = useUpdateUserMutation();
  if (!user) return null;
  const { name, email, isEmailVerified, phone, hasPassword, language: savedLanguage } = user;
  const isEmailUnverified = email !== null && !isEmailVerified;

  async function saveLanguage(language: Language): Promise<void> {
    try {
      dispatch(userUpdated(await updateUser({ language }).unwrap()));
    } catch (error) {
      dispatch(languageSelected(savedLanguage));
      showError(error);
    }
  }

  return (
    <Screen title={t('profile.title')} onBack={navigation.goBack}>
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('profile.changeName')}
          onPress={() => navigation.navigate('ChangeName')}
        />
      </RowGroup>
      <PushSettings />

      <SectionLabel title={t('profile.signInDetails')} />
      {!(email && hasPassword) && <Banner message={t('profile.lostPhoneAdvice')} />}
      <RowGroup>
        <Row
          icon="smartphone"
          title={t('auth.fields.phone')}
          subtitle={phone ? formatPhone(phone) : t('profile.notSet')}
          onPress={() => navigation.navigate('VerifyAddress', { kind: 'phone' })}
        />
        <Row
          icon="mail"
          tone={isEmailUnverified ? 'warning' : undefined}
          title={t(isEmailUnverified ? 'profile.unverifiedEmail' : 'auth.fields.email')}
          subtitle={email ?? t('profile.notSet')}
          onPress={() => navigation.navigate('VerifyAddress', { kind: 'email' })}
        />
        {!!email && (
          <Row
            icon="key"
            title={t('auth.fields.password')}
            subtitle={t(hasPassword ? 'profile.password.change' : 'profile.notSet')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </RowGroup>

      <SectionLabel title={t('names.settings.language')} />
      <LanguageChips onChange={saveLanguage} />
      <SectionNote text={t('profile.languageHint')} />

      <SectionLabel title={t('profile.account')} />
      <AccountActions />
    </Screen>
  );
}
