import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useEffectEvent } from 'react';

import type { MomentPickerProps } from '../../../ports/views';

/**
 * Android has no dialog for both, so this opens the date and then the time.
 * Its time dialog knows no upper limit: the form refuses a time still to come.
 */
export function MomentDialogs({
  value,
  latest,
  onPick,
  onCancel,
}: MomentPickerProps): null {
  const pick = useEffectEvent((moment: Date) =>
    onPick(startOfMinute(moment).getTime()),
  );
  const cancel = useEffectEvent(() => onCancel());
  const dateRange = useEffectEvent(() => ({
    value: new Date(Math.min(value, latest)),
    maximumDate: new Date(latest),
  }));

  useEffect(() => {
    let showing: 'date' | 'time' | null = 'date';

    const end = (report: () => void): void => {
      if (showing) {
        showing = null;
        report();
      }
    };
    const exits = {
      onDismiss: () => end(() => cancel()),
      onError: () => end(() => cancel()),
    };

    DateTimePickerAndroid.open({
      ...exits,
      ...dateRange(),
      mode: 'date',
      onValueChange(_dateEvent, day) {
        if (!showing) {
          return;
        }
        showing = 'time';
        DateTimePickerAndroid.open({
          ...exits,
          mode: 'time',
          value: day,
          is24Hour: true,
          onValueChange: (_timeEvent, moment) => end(() => pick(moment)),
        });
      },
    });

    return () => {
      const open = showing;
      showing = null;
      if (open) {
        void DateTimePickerAndroid.dismiss(open);
      }
    };
  }, []);

  return null;
}
