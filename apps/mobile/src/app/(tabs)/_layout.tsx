import type { ReactElement } from 'react';
import { MainTabs } from '@/features/app-frame/main-tabs';
import { UndoBar } from '@/features/history/undo-bar';

export default function TabsLayout(): ReactElement {
  return <MainTabs overlay={<UndoBar />} />;
}
