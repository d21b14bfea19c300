import { type Court, SPORT_NAMES } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex, useMoney } from '@/complex';
import { useEditor } from '@/lib/useEditor';
import { CourtSheet } from './CourtSheet';
import { ResourceList } from './ResourceList';

export function CourtsAdminScreen(): ReactElement {
  const { courts } = useComplex();
  const money = useMoney();
  const editor = useEditor<Court>();
  return (
    <>
      <ResourceList
        title="Courts"
        noun="court"
        icon="tennisball-outline"
        resources={courts}
        describe={(court) => `${SPORT_NAMES[court.sport]} · ${money(court.price_per_hour_cents)} an hour`}
        onEdit={editor.edit}
      />
      <CourtSheet key={editor.key} open={editor.open} court={editor.item} onClose={editor.close} />
    </>
  );
}
