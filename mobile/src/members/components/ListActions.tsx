import type { NewMember } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/complex';
import { Button } from '@/components/ui';
import { useAddMember, useExportMembers } from '../hooks';
import { MemberSheet } from './MemberSheet';

export function ListActions(): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const today = useToday();
  const add = useAddMember();
  const saveList = useExportMembers();

  async function addAndOpen(fields: NewMember): Promise<void> {
    const { id } = await add.mutateAsync(fields);
    setIsAdding(false);
    router.push(`/admin/members/${id}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Add member" size="small" className="grow" writes onPress={() => setIsAdding(true)} />
      <Button
        label="Import"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => router.push('/admin/members/import')}
      />
      <Button
        label="Export"
        variant="secondary"
        size="small"
        className="grow"
        writes
        loading={saveList.isPending}
        onPress={() => saveList.mutate(today)}
      />
      {isAdding && <MemberSheet onSave={addAndOpen} onClose={() => setIsAdding(false)} />}
    </View>
  );
}
