import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateBazaar } from '../../../api/bazaars';
import { useSignUpLink } from '../../../api/portal';
import { FormSection, QueryContent, SkeletonRows, SwitchRow } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useBazaar } from '../../../hooks/useBazaar';
import { SharedLink } from './SharedLink';

export function SignUpSection(): ReactElement {
  const { t } = useTranslation('portal');
  const { allowVendorSignUp } = useBazaar();
  const { showError } = useToast();
  const updateBazaar = useUpdateBazaar();

  return (
    <FormSection icon={UserPlus} title={t('signUp.title')}>
      <SwitchRow
        label={t('signUp.switch')}
        description={t('signUp.description')}
        value={allowVendorSignUp}
        isDisabled={updateBazaar.isPending}
        onChange={(value) => {
          updateBazaar.mutate({ allowVendorSignUp: value }, { onError: showError });
        }}
      />
      {allowVendorSignUp && <SignUpLink />}
    </FormSection>
  );
}

function SignUpLink(): ReactElement {
  const query = useSignUpLink();
  return (
    <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {({ url }) => <SharedLink url={url} />}
    </QueryContent>
  );
}
