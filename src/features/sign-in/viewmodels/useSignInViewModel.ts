import { useState } from 'react';
import { z } from 'zod';

import { selectSession } from '../../../data/selectors/session';
import {
  credentialsSchema,
  type Credentials,
} from '../../../domain/input/credentials';
import type { FieldState } from '../../../shared/components/forms/TextBox';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useRuntime, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type SignInViewModel = Omit<Action, 'run'> & {
  field(name: keyof Credentials): FieldState;
  /** Set when someone's work is on the phone, waiting for them to sign in. */
  waiting?: string;
  submit(): void;
  cancel(): void;
};

export function useSignInViewModel(): SignInViewModel {
  const runtime = useRuntime();
  const routes = useRoutes();
  const session = useStored(selectSession);
  const { run, ...action } = useAction();
  const [tried, setTried] = useState(false);
  const [earlier] = useState(session);
  const [typed, setTyped] = useState<Credentials>({
    company: session?.companyId.toUpperCase() ?? '',
    email: session?.email ?? '',
    password: '',
  });
  const { error } = credentialsSchema.safeParse(typed);
  const problems = tried && error ? z.flattenError(error).fieldErrors : {};

  return {
    ...action,
    field: name => ({
      value: typed[name],
      problem: problems[name]?.[0],
      onChange: text => setTyped(before => ({ ...before, [name]: text })),
    }),
    waiting:
      earlier &&
      `If someone else signs in, unsent work and drafts wait here for ${earlier.user.name}.`,
    submit() {
      setTried(true);
      if (error) return;
      run(async () => {
        const desk = runtime.desk();
        await runtime.signIn(typed);
        if (desk?.isOpen()) routes.goBack();
      });
    },
    cancel: routes.goBack,
  };
}
