import path from 'node:path';
import { publishInto, sampleGuidebook } from '../../dev/scripts/content';
import { exportForBrowser } from '../../dev/scripts/expo';
import { publishedEdition, WEB_BUILD } from './built';

async function publishEditions(): Promise<void> {
  await publishInto(publishedEdition('sample'), await sampleGuidebook());
  const realData = process.env.REAL_DATA;
  if (realData) await publishInto(publishedEdition('davos'), path.resolve(realData, 'davos'));
}

void exportForBrowser(WEB_BUILD);
void publishEditions();
