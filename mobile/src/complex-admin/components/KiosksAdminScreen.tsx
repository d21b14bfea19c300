import { type Kiosk, countOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex, useMoney } from '@/complex';
import { useEditor } from '@/lib/useEditor';
import { KioskSheet } from './KioskSheet';
import { ResourceList } from './ResourceList';

export function KiosksAdminScreen(): ReactElement {
  const { kiosks } = useComplex();
  const money = useMoney();
  const editor = useEditor<Kiosk>();
  return (
    <>
      <ResourceList
        title="Kiosks"
        noun="kiosk"
        icon="flame-outline"
        resources={kiosks}
        describe={(kiosk) =>
          `${countOf(kiosk.capacity, 'person', 'people')} · ${money(kiosk.price_cents)} a period`
        }
        onEdit={editor.edit}
      />
      <KioskSheet key={editor.key} open={editor.open} kiosk={editor.item} onClose={editor.close} />
    </>
  );
}
