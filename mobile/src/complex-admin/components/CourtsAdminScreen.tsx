import { SPORTS, SPORT_NAMES, complexRoutes, courtFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import { useComplex, useMoney } from '@/complex';
import { FormChoice, FormMoney } from '@/components/ui';
import { ResourcesScreen } from './ResourcesScreen';

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] }));

export function CourtsAdminScreen(): ReactElement {
  const { courts } = useComplex();
  const money = useMoney();
  return (
    <ResourcesScreen
      title="Courts"
      noun="court"
      icon="tennisball-outline"
      resources={courts}
      describe={(court) => `${SPORT_NAMES[court.sport]} · ${money(court.price_per_hour_cents)} an hour`}
      schema={courtFields}
      blank={{ name: '', sport: 'padel', active: true }}
      save={(body, id) => (query) =>
        id
          ? call(complexRoutes.updateCourt, { params: { id }, query, body })
          : call(complexRoutes.createCourt, { body })
      }
      remove={(id) => (query) => call(complexRoutes.removeCourt, { params: { id }, query })}
      renderFields={(form) => (
        <>
          <FormChoice form={form} name="sport" label="Sport" options={SPORT_OPTIONS} />
          <FormMoney
            form={form}
            name="price_per_hour_cents"
            label="Price per hour"
            hint="Bookings already made keep their price."
          />
        </>
      )}
    />
  );
}
