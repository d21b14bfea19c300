import type { Regions } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useController } from 'react-hook-form';
import { View } from 'react-native';
import { EmptyState, Field, ListRow, QueryState, Sheet, Text, TextField } from '@/components/ui';
import { useRegions } from '../regions';
import { type Option, searchOptions } from '../search';

const MAX_SHOWN = 20;

type Bound<I extends FieldValues, O> = {
  form: UseFormReturn<I, unknown, O>;
  name: Path<I>;
  hint?: string;
  onPicked?: (value: string) => void;
};
type List = { label: string; placeholder: string; optionsIn: (regions: Regions) => Option[] };

const spaced = (name: string): string => name.replace(/_/g, ' ');

function Search({ placeholder, optionsIn, onPick }: List & { onPick: (value: string) => void }): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <>
      <TextField
        label="Search"
        hideLabel
        icon="search"
        placeholder={placeholder}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
      />
      <QueryState query={useRegions()}>
        {(regions) => {
          const found = searchOptions(optionsIn(regions), typed);
          if (found.length === 0)
            return (
              <EmptyState
                icon="search-outline"
                title="Nothing found"
                message={`Try a ${placeholder.toLowerCase()}.`}
              />
            );
          return (
            <View className="gap-2">
              {found.slice(0, MAX_SHOWN).map(({ value, title, subtitle }) => (
                <ListRow key={value} dense title={title} subtitle={subtitle} onPress={() => onPick(value)} />
              ))}
              {found.length > MAX_SHOWN && (
                <Text variant="small" tone="muted" className="text-center">
                  Type to find the other {found.length - MAX_SHOWN}.
                </Text>
              )}
            </View>
          );
        }}
      </QueryState>
    </>
  );
}

function RegionField<I extends FieldValues, O>({
  form,
  name,
  hint,
  onPicked,
  ...list
}: Bound<I, O> & List): ReactNode {
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const regions = useRegions().data;
  const chosen = regions && list.optionsIn(regions).find(({ value }) => value === field.value);
  const title = spaced(field.value);

  function pick(value: string): void {
    field.onChange(value);
    onPicked?.(value);
    setOpen(false);
  }

  return (
    <Field label={list.label} hint={hint} error={fieldState.error?.message}>
      <ListRow
        dense
        subtitleLines={1}
        title={title}
        subtitle={chosen?.subtitle}
        accessibilityLabel={`${list.label}: ${title}, ${chosen?.subtitle ?? 'change it'}`}
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title={list.label} onClose={() => setOpen(false)}>
        <Search {...list} onPick={pick} />
      </Sheet>
    </Field>
  );
}

function zoneOptions({ time_zones }: Regions): Option[] {
  return time_zones.map(({ name, places, aliases }) => ({
    value: name,
    title: spaced(name),
    subtitle: places,
    keywords: aliases.join(' '),
  }));
}

function currencyOptions({ currencies }: Regions): Option[] {
  return currencies.map(({ code, name }) => ({ value: code, title: code, subtitle: name }));
}

export function TimeZoneField<I extends FieldValues, O>(bound: Bound<I, O>): ReactNode {
  return (
    <RegionField {...bound} label="Time zone" placeholder="Country or large city" optionsIn={zoneOptions} />
  );
}

export function CurrencyField<I extends FieldValues, O>(bound: Bound<I, O>): ReactNode {
  return <RegionField {...bound} label="Currency" placeholder="Name or code" optionsIn={currencyOptions} />;
}
