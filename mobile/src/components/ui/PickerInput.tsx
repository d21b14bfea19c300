import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { formatDate } from '@sports-complex/contract';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { now } from '@/api';
import { classes } from '@/lib/classes';
import { Button } from './Button';
import { boxClasses } from './Field';
import { Icon } from './Icon';
import type { PickerProps } from './picker-props';
import { Pressable } from './Pressable';
import { Sheet } from './Sheet';
import { useIsDark } from './Surface';
import { Text } from './Text';

// The picker works in the phone's zone. These go in and out by wall clock, so that zone never matters.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    show: formatDate,
    read: (date: string) => parseISO(`${date}T12:00`),
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    show: String,
    read: (time: string) => parseISO(`2001-01-15T${time}`),
  },
} as const;

export function PickerInput({ mode, label, value, onChange, min, max, error }: PickerProps): ReactNode {
  const [draft, setDraft] = useState<Date | null>(null);
  const dark = useIsDark();
  const { icon, pattern, show, read } = MODES[mode];
  const limits = { minimumDate: min ? read(min) : undefined, maximumDate: max ? read(max) : undefined };
  const shown = value ? show(value) : 'Choose';

  function choose(picked: Date): void {
    setDraft(null);
    onChange(lightFormat(picked, pattern));
  }

  function open(): void {
    const start = value ? read(value) : new Date(now());
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: start,
      is24Hour: true,
      onChange: ({ type }: DateTimePickerEvent, picked?: Date) => type === 'set' && picked && choose(picked),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        className={classes(boxClasses({ dark, error }), 'gap-2 px-3.5 active:opacity-70')}
      >
        <Text tabular tone={value ? 'default' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Pressable>
      {draft && (
        <Sheet
          open
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            onChange={(_, picked) => picked && setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
