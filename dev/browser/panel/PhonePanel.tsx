import { useSyncExternalStore, type ReactElement } from 'react';

import type { PhotoStoreMode } from '../../faultyPhotoStore';
import { onSwitch, setSwitches, switches } from '../switches';

const TOGGLES = [
  ['airplaneMode', 'Airplane mode'],
  ['cameraDenied', 'Camera denied'],
  ['locationDenied', 'Location denied'],
  ['diskFull', 'Disk full'],
] as const;

export function PhonePanel(): ReactElement {
  const now = useSyncExternalStore(onSwitch, switches);
  return (
    <section>
      <h2>The phone</h2>
      <div className="grid">
        {TOGGLES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={now[name]}
              onChange={event => setSwitches({ [name]: event.target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <label className="row">
        Photo store
        <select
          value={now.photoStore}
          onChange={event =>
            setSwitches({ photoStore: event.target.value as PhotoStoreMode })
          }
        >
          {['normal', 'slow', 'failing', 'rejecting'].map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
      <label className="row">
        QR code in view
        <input
          placeholder="DT-012"
          value={now.codeInView}
          onChange={event => setSwitches({ codeInView: event.target.value })}
        />
      </label>
      <label className="row">
        Hours added to the clock
        <input
          type="number"
          defaultValue={now.clockOffsetHours}
          onChange={event =>
            setSwitches({ clockOffsetHours: Number(event.target.value) })
          }
        />
      </label>
      <p>Reloading the page restarts the app.</p>
    </section>
  );
}
