import account from './account.json';
import capture from './capture.json';
import chat from './chat.json';
import common from './common.json';
import device from './device.json';
import explanation from './explanation.json';
import help from './help.json';
import home from './home.json';
import native from './native.json';
import onboarding from './onboarding.json';

export default { account, capture, chat, common, device, explanation, help, home, native, onboarding };
