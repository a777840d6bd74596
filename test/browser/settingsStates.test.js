import { STATE_GROUPS } from './states';
import { describeStates } from './support/describeStates';

describeStates(STATE_GROUPS.settings);
