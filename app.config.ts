import 'tsx/cjs';
import { releaseConfig } from './config/releaseConfig';

export default () => releaseConfig(process.env);
