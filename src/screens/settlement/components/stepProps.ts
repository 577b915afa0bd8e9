import type { SettlementList } from '../../../api/generated';

export interface StepProps {
  header: { title: string; subtitle: string };
  list: SettlementList;
}
