import './workbench.css';

import { createRoot } from 'react-dom/client';

import { DEMO_LOGINS } from '../../demo/logins';
import { OfficePanel } from './OfficePanel';
import { PhonePanel } from './PhonePanel';

createRoot(document.getElementById('root')!).render(
  <div className="workbench">
    <iframe title="Goline" src="/" />
    <aside>
      <section>
        <h2>Logins</h2>
        <table>
          <tbody>
            {Object.values(DEMO_LOGINS).map(login => (
              <tr key={login.uid}>
                <td>{login.purpose}</td>
                {[login.companyCode, login.email, login.password].map(text => (
                  <td key={text}>
                    <code>{text}</code>
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </section>
      <PhonePanel />
      <OfficePanel />
    </aside>
  </div>,
);
