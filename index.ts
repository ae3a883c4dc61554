import { readBuildSettings } from '@lib/buildSettings';
import { phoneServices } from '@lib/phoneServices';
import { unboundStore } from '@lib/unboundStore';
import { Root } from '@shell/Root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

const { setup, hasGoogleKey } = readBuildSettings();
const services = { ...phoneServices(setup, hasGoogleKey), billing: unboundStore };

registerRootComponent(() => createElement(Root, { services }));
