import DateTimePicker from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MomentPickerProps } from '../../../ports/views';

/** iOS draws only the wheels, so this is their sheet, in their black and white. */
export function MomentSheet({
  title,
  value,
  latest,
  dark,
  onPick,
  onCancel,
}: MomentPickerProps): ReactElement {
  const [moment, setMoment] = useState(new Date(Math.min(value, latest)));
  const ended = useRef(false);
  const { bottom } = useSafeAreaInsets();
  const [ink, ground] = dark ? ['white', 'black'] : ['black', 'white'];

  const end = (report: () => void): void => {
    if (!ended.current) {
      ended.current = true;
      report();
    }
  };
  const cancel = (): void => end(onCancel);
  const pick = (): void => end(() => onPick(startOfMinute(moment).getTime()));
  const buttons = [
    { label: 'Cancel', onPress: cancel, color: ink, backgroundColor: ground },
    { label: 'Done', onPress: pick, color: ground, backgroundColor: ink },
  ];

  return (
    <Modal transparent animationType="fade" onRequestClose={cancel}>
      <Pressable
        accessible={false}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onPress={cancel}
      />
      <View
        onAccessibilityEscape={cancel}
        style={[
          styles.sheet,
          { backgroundColor: ground, paddingBottom: bottom + 16 },
        ]}
      >
        <Text role="heading" style={[styles.title, { color: ink }]}>
          {title}
        </Text>
        <DateTimePicker
          mode="datetime"
          display="spinner"
          value={moment}
          maximumDate={new Date(latest)}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, next) => setMoment(next)}
          style={styles.wheels}
        />
        <View style={styles.buttons}>
          {buttons.map(({ label, onPress, color, backgroundColor }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={({ pressed }) => [
                styles.button,
                { backgroundColor, borderColor: ink },
                pressed && styles.pressed,
              ]}
            >
              <Text style={[styles.label, { color }]}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: 'black', opacity: 0.5 },
  sheet: {
    marginTop: 'auto',
    padding: 16,
    gap: 8,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  title: { fontSize: 20, fontWeight: '700', textAlign: 'center' },
  wheels: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: 12 },
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 16,
  },
  pressed: { opacity: 0.7 },
  label: { fontSize: 17, fontWeight: '700' },
});
