import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { orderRecents } from '@/actions/library/library';
import { OptionBar } from '@/components/controls/OptionBar';
import { Dialog } from '@/components/layout/Dialog';
import { LIBRARY_ORDERS, useSetting } from '@/stores/settings.store';

export const OrderDialog = ({
  onClose,
}: {
  onClose: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const order = useSetting('libraryOrder');
  return (
    <Dialog title={t('library.order.title')} onClose={onClose}>
      <OptionBar
        label={t('library.order.title')}
        options={LIBRARY_ORDERS.map((value) => ({
          value,
          label: t(`library.order.${value}`),
        }))}
        value={order}
        onChange={(chosen) => {
          orderRecents(chosen);
          onClose();
        }}
      />
    </Dialog>
  );
};
