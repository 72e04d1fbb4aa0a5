import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildAgain } from '@/actions/build-all/build-again';
import { relinkFolder } from '@/actions/files/relink';
import { regainFile } from '@/actions/project/access';
import type { ProjectSetup } from '@/actions/project/setup';
import { ActionButton } from '@/components/controls/ActionButton';
import type { Attempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import type { Phrase } from '@/i18n/phrase';

interface ObstacleProps {
  projectId: string;
  setup: ProjectSetup;
  phrase: Phrase;
  onRetry?: () => void;
  attempt: Attempt['attempt'];
}

/** Why Start is disabled, with the buttons that fix it. */
export const Obstacle = ({
  projectId,
  setup,
  phrase,
  onRetry,
  attempt,
}: ObstacleProps): ReactNode => {
  const { t } = useTranslation();
  const [cleared] = setup.cleared;
  const stale = cleared ? undefined : setup.stale[0];
  return (
    <View className="pb-3">
      <InlineMessage
        phrase={phrase}
        tone={setup.included.length < 2 && !cleared && !stale ? 'dim' : 'bad'}
      >
        {cleared && (
          <ActionButton
            fill="go"
            label={t('projects.start.buildAgain')}
            onPress={() => buildAgain(cleared, projectId)}
          />
        )}
        {stale && (
          <>
            <ActionButton
              fill="go"
              label={t('files.relink')}
              onPress={() => attempt(() => regainFile(projectId, stale.id))}
            />
            <ActionButton
              label={t('files.relinkFolder')}
              onPress={() => attempt(relinkFolder)}
            />
          </>
        )}
        {onRetry && (
          <ActionButton label={t('common.retry')} onPress={onRetry} />
        )}
      </InlineMessage>
    </View>
  );
};
