import Search from 'lucide-react-native/icons/search';

import { Icon } from '../components/Icon';
import { size } from '../theme';
import { TextField, type TextFieldProps } from './TextField';

type Props = Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'beside'>;

export const SearchField = (props: Props) => (
  <TextField
    {...props}
    name="search"
    hideLabel
    placeholder={props.label}
    autoCapitalize="none"
    autoCorrect={false}
    clearButtonMode="while-editing"
    enterKeyHint="search"
    prefix={<Icon icon={Search} color="muted" size={size.smallIcon} />}
  />
);
