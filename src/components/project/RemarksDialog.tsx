import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';

import type { RemarkProps } from './Remark';
import { Remark } from './Remark';

interface RemarksDialogProps {
  formula?: Phrase;
  remarks: RemarkProps[];
  onClose: () => void;
}

export const RemarksDialog = ({
  formula,
  remarks,
  onClose,
}: RemarksDialogProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  return (
    <Dialog title={t('projects.start.remarks')} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-2 pb-1">
        {formula && <Words kind="strong">{say(formula)}</Words>}
        {remarks.map((remark, index) => (
          <Remark key={index} {...remark} />
        ))}
      </ScrollView>
    </Dialog>
  );
};
