import { broadcast } from './broadcast';
import { common } from './common';
import { corrections } from './corrections';
import { data } from './data';
import { games } from './games';
import { innings } from './innings';
import { lineup } from './lineup';
import { live } from './live';
import { onboarding } from './onboarding';
import { page } from './page';
import { people } from './people';
import { pitching } from './pitching';
import { player } from './player';
import { rules } from './rules';
import { schedule } from './schedule';
import { settings } from './settings';
import { share } from './share';
import { stats } from './stats';
import { tactics } from './tactics';
import { team } from './team';
import { uniform } from './uniform';

export const ja = {
    ...page,
    broadcast,
    common,
    corrections,
    data,
    games,
    innings,
    lineup,
    live,
    onboarding,
    people,
    pitching,
    player,
    rules,
    schedule,
    settings,
    share,
    stats,
    tactics,
    team,
    uniform,
};
