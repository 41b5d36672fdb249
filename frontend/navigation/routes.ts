import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExtractTemplateResponse } from '@contracts/templateExtraction';

import type { Signer } from '@/domain/signing';
import type { SheetKey } from '@/models/monthSheet';

export type TabRoutes = {
  Track: undefined;
  Entries: undefined;
  Timesheets: undefined;
  Customers: undefined;
  Settings: undefined;
};

export type EntryEditParams =
  | { kind: 'edit' | 'duplicate'; entryId: string }
  | { kind: 'new'; date: string; customerId?: string };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EntryEdit: EntryEditParams;
  TimesheetPreview: SheetKey;
  Signature: SheetKey & { signer: Signer };
  PendingSheets: undefined;
  YearOverview: { year: number };
  CustomerEdit: { customerId?: string };
  CustomerTerms: { customerId: string };
  ProjectEdit: { customerId: string; projectId?: string };
  TemplateReview: { customerId: string; extracted?: ExtractTemplateResponse };
  Profile: undefined;
  Restore: undefined;
  CsvImport: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation reads its route types from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
