import { useState, type ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useRoutes } from '../../routes';
import { LinkButton } from '../buttons/LinkButton';
import { Prompt } from '../feedback/Prompt';

type Props = { onDiscard(): Promise<void> };

/** Asks first, then throws the form's draft away and leaves the form. */
export function DiscardDraft({ onDiscard }: Props): ReactElement {
  const routes = useRoutes();
  const { run, problem } = useAction();
  const [asking, setAsking] = useState(false);
  const discard = (): void =>
    run(async () => {
      await onDiscard();
      setAsking(false);
      routes.goBack();
    });
  return (
    <>
      <LinkButton
        label="Discard draft"
        icon="trash-can-outline"
        ink="soft"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Prompt
          title="Discard this draft?"
          message="What you entered here, photos included, is removed from this phone."
          problem={problem}
          confirm={{ look: 'danger', label: 'Discard', onPress: discard }}
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
