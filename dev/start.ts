import { spawnExpo } from './expo';

spawnExpo(__dirname, ['start', '--web', '--localhost']);
