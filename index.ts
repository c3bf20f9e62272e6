import { generatedAssets } from './generated/assets';
import { createDevicePorts } from './src/adapters/device-ports';
import { registerApp } from './src/register-app';

registerApp(createDevicePorts(), generatedAssets);
