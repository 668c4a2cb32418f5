import { feedsFor } from '../../../data/downloads/feeds';
import { selectRoles } from '../../../data/selectors/session';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type FirstDownloadViewModel = {
  steps: { title: string; done: boolean }[];
  problem?: string;
  busy: boolean;
  retry(): void;
  changeAccount(): void;
};

export function useFirstDownloadViewModel(): FirstDownloadViewModel {
  const { sync } = useDesk();
  const routes = useRoutes();
  const { run, busy } = useAction();
  const roles = useStored(selectRoles);
  const { firstDownload, link } = useStored(state => state.status);
  const linkProblem = {
    down: 'The office cannot be reached. Find some signal, then try again.',
    signIn: 'Your sign-in has expired.',
  }[link as string];

  return {
    steps: [
      { title: 'Your profile', done: true },
      ...feedsFor(roles).map(({ title, name }) => ({
        title,
        done: firstDownload.done.includes(name),
      })),
    ],
    problem: linkProblem ?? firstDownload.problem,
    busy,
    retry: () => run(sync.tryNow),
    changeAccount: () => routes.navigate('SignInAgain'),
  };
}
