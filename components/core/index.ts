export {Icon, iconFont, type IconName} from 'components/core/Icon';
export {Column, Divider, Row} from 'components/core/Layout';
export {Text} from 'components/core/Text';
export {Touchable} from 'components/core/Touchable';
