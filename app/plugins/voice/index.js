const withAppAction = require('./android');
const withAppIntent = require('./ios');
const { PERMISSION_LOCALES } = require('./words');

/** The voice shortcut to the rights guide, and the permission prompts in each language. */
module.exports = function withVoice(config) {
  const link = `${config.scheme}://rights`;
  const ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...PERMISSION_LOCALES.en.ios } };
  return withAppAction(withAppIntent({ ...config, ios, locales: PERMISSION_LOCALES }, link), link);
};
