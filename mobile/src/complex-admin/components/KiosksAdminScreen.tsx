import { KIOSK_PERIODS, complexRoutes, countOf, kioskFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import { useComplex, useMoney } from '@/complex';
import { FormMoney, FormNumber } from '@/components/ui';
import { ResourcesScreen } from './ResourcesScreen';

const PERIODS = KIOSK_PERIODS.map(({ name, from, to }) => `${name} ${from}–${to}`).join(' and ');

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
      schema={kioskFields}
      blank={{ name: '', active: true }}
      save={(body, id) => (query) =>
        id
          ? call(complexRoutes.updateKiosk, { params: { id }, query, body })
          : call(complexRoutes.createKiosk, { body })
      }
      remove={(id) => (query) => call(complexRoutes.removeKiosk, { params: { id }, query })}
      renderFields={(form) => (
        <>
          <FormNumber form={form} name="capacity" label="Capacity (people)" />
          <FormMoney
            form={form}
            name="price_cents"
            label="Price per period"
            hint={`The periods are ${PERIODS}.`}
          />
        </>
      )}
    />
  );
}
