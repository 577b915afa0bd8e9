import type { BazaarStatus } from '../../../api/generated';
import type { AppForm } from '../../../components';
import type { BazaarFormValues, Region } from '../bazaar.model';

export interface SectionProps {
  form: AppForm<BazaarFormValues>;
  status: BazaarStatus;
  /** The form's current values, which may not be saved yet. */
  region: Region;
}
