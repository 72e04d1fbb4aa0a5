import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { BlackInput } from '@/components/controls/BlackInput';
import { Field } from '@/components/controls/Field';
import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import { usePhrase } from '@/i18n/use-phrase';
import type { Question } from '@/stores/question.store';

import { LibraryChooser } from './LibraryChooser';

type Props<Kind> = { question: Extract<Question, { kind: Kind }> };

const LONGEST_NAME = 100;

const ChoiceDialog = ({
  question: { title, message, choices, answer },
}: Props<'choice'>): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  return (
    <Dialog title={say(title)} onClose={() => answer(null)}>
      {message && (
        <ScrollView className="grow-0">
          <Words tone="dim">{say(message)}</Words>
        </ScrollView>
      )}
      <ScrollView
        className="grow-0"
        contentContainerClassName="flex-row flex-wrap justify-end gap-2 pt-1"
      >
        <ActionButton label={t('common.cancel')} onPress={() => answer(null)} />
        {choices.map(({ value, label, fill }) => (
          <ActionButton
            key={value}
            label={say(label)}
            fill={fill}
            onPress={() => answer(value)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
};

const TextDialog = ({
  question: { title, initial, answer },
}: Props<'text'>): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const [text, setText] = useState(initial);
  const submit = (): void => {
    if (text.trim()) answer(text.trim());
  };
  return (
    <Dialog title={say(title)} layout="top" onClose={() => answer(null)}>
      <Field label={t('common.name')}>
        <View className="flex-row gap-2">
          <BlackInput
            autoFocus
            label={t('common.name')}
            value={text}
            maxLength={LONGEST_NAME}
            onChangeText={setText}
            onSubmitEditing={submit}
            className="flex-1"
          />
          <ActionButton
            label={t('common.done')}
            fill="go"
            disabled={!text.trim()}
            onPress={submit}
          />
        </View>
      </Field>
    </Dialog>
  );
};

export const QuestionDialog = ({
  question,
}: {
  question: Question;
}): ReactNode => {
  // A file handed over or a job that ends can take away the screen that asked.
  const path = usePathname();
  const [askedOn] = useState(path);
  useEffect(() => {
    if (path !== askedOn) question.answer(null);
  }, [path, askedOn, question]);

  if (question.kind === 'choice') return <ChoiceDialog question={question} />;
  if (question.kind === 'text') return <TextDialog question={question} />;
  return <LibraryChooser type={question.type} onAnswer={question.answer} />;
};
