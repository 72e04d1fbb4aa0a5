import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewControl } from '@/actions/viewer/view-control';
import { ActionButton } from '@/components/controls/ActionButton';
import { BlackInput } from '@/components/controls/BlackInput';
import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import { parseTyped } from '@/helpers/format';
import type { StretchKey } from '@/imaging/preview/stretch';

import { formatStretch, scaleFor } from './scales';

export interface TypedValue {
  control: ViewControl;
  name: StretchKey;
}

/** At the top of the screen, because a landscape keyboard hides the panel. */
export const ValueDialog = ({
  control,
  name,
  onClose,
}: TypedValue & { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const { stretch, sky } = control.store.getState();
  const { min, max } = scaleFor(name, sky);
  const label = t(`viewer.stretch.${name}.name`);
  const shown = formatStretch(stretch, name);
  const [text, setText] = useState(shown);
  const value = parseTyped(text);
  const valid = value >= min && value <= max;
  const submit = (): void => {
    if (!valid) return;
    // What was offered is rounded.
    if (text !== shown) control.enter(name, value);
    onClose();
  };
  return (
    <Dialog title={label} layout="top" onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <BlackInput
          autoFocus
          label={label}
          inputMode="decimal"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          className="w-36"
        />
        <Words
          role={valid ? undefined : 'alert'}
          kind="caption"
          tone={valid ? 'dim' : 'bad'}
          className="flex-1"
        >
          {t('common.range', { min, max })}
        </Words>
        <ActionButton
          label={t('common.done')}
          fill="go"
          disabled={!valid}
          onPress={submit}
        />
      </View>
    </Dialog>
  );
};
