import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectUser } from '../../store/slices/sessionSlice';

/** Leads to verification, without which an invitation to an address stays hidden. */
export function VerificationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (user?.isEmailVerified && user.phone) return null;
  return (
    <Button
      label={t('members.invitations.verifyPrompt')}
      variant="text"
      isCompact
      onPress={() => navigation.navigate('VerifyAddress', {})}
    />
  );
}
