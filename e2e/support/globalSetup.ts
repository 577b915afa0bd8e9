import { buildGoServer } from '../../dev/stack/goServer';
import { exportPreview } from '../../dev/stack/preview';

export default async function buildServerAndPreview(): Promise<void> {
  await Promise.all([buildGoServer(), exportPreview('development')]);
}
