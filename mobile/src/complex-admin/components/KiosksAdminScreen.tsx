import { type Kiosk, countOf, kioskFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex, useMoney } from '@/complex';
import {
  FormMoney,
  FormNumber,
  FormSheet,
  FormText,
  FormToggle,
  changesIn,
  useZodForm,
} from '@/components/ui';
import { addKiosk, changeKiosk } from '../api';
import { useComplexChange } from '../hooks';
import { RemoveResource } from './RemoveResource';
import { ResourcesScreen } from './ResourcesScreen';

function KioskSheet({ resource: kiosk, onClose }: { resource?: Kiosk; onClose(): void }): ReactElement {
  const periods = useComplex().rules.kiosk_periods.map(({ name, from, to }) => `${name} ${from}–${to}`);
  const form = useZodForm(kioskFields, kiosk ?? { name: '', active: true });
  const { apply, prompt } = useComplexChange(onClose);
  return (
    <FormSheet
      form={form}
      title={kiosk ? 'Edit kiosk' : 'New kiosk'}
      submitLabel="Save kiosk"
      onSubmit={(values) =>
        apply(
          kiosk ? changeKiosk(kiosk.id, changesIn(form, values)) : addKiosk(values),
          `${values.name} saved`,
        )
      }
      onClose={onClose}
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormNumber form={form} name="capacity" label="Capacity (people)" />
      <FormMoney
        form={form}
        name="price_cents"
        label="Price per period"
        hint={`The periods are in House rules: ${periods.join(', ')}.`}
      />
      <FormToggle form={form} name="active" label="Open for booking" />
      {kiosk && <RemoveResource resource={kiosk} onRemoved={onClose} />}
      {prompt}
    </FormSheet>
  );
}

export function KiosksAdminScreen(): ReactElement {
  const { kiosks } = useComplex();
  const money = useMoney();
  return (
    <ResourcesScreen
      title="Kiosks"
      noun="kiosk"
      icon="flame-outline"
      resources={kiosks}
      describe={({ capacity, price_cents }) =>
        `${countOf(capacity, 'person', 'people')} · ${money(price_cents)} a period`
      }
      renderSheet={(props) => <KioskSheet {...props} />}
    />
  );
}
