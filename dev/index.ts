import { generatedAssets } from '../generated/assets';
import { registerApp } from '../src/register-app';
import { createBrowserPorts } from './browser/browser-ports';
import './browser/hidden-screens.css';

registerApp(createBrowserPorts(), generatedAssets);
