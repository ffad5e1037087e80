import { signInLimits } from '@turna/common/limits';
import { Animated } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { useEased } from '../../../hooks/useEased';
import { twoStepText } from '../../../strings/auth';
import { useTheme } from '../../../theme/ThemeProvider';
import { textStyles } from '../../../theme/typography';

const { codeDigits } = signInLimits;
const SHAKE = { inputRange: [0, 0.25, 0.5, 0.75, 1], outputRange: [0, -10, 8, -5, 0] };

// The library takes letters, keeps only a paste's first digit, and throws on Backspace after a gap.
// Here the code is always an unbroken run of digits from the first box.
class DigitBoxes extends OtpInput {
  enter(code) {
    const digits = code.replace(/\D/g, '').slice(0, codeDigits);
    this.setState({ otpText: [...digits] }, () => {
      this.inputs[Math.min(digits.length, codeDigits - 1)].focus();
      this.props.handleTextChange(digits);
    });
  }

  onTextChange = (text, box) => {
    const isWholeCode = text.replace(/\D/g, '').length >= codeDigits;
    this.enter(isWholeCode ? text : this.state.otpText.slice(0, box).join('') + text);
  };

  onKeyPress = (event, box) => {
    const { otpText } = this.state;
    if (event.nativeEvent.key !== 'Backspace' || otpText[box]) return;
    event.preventDefault();
    this.enter(otpText.slice(0, -1).join(''));
  };

  onInputFocus = (box) => {
    const firstEmpty = this.state.otpText.length;
    if (box > firstEmpty) this.inputs[firstEmpty].focus();
    else this.setState({ focusedInput: box });
  };
}

/** With `shakes`, the boxes shake once as they appear. */
export function CodeBoxes({ shakes, invalid, disabled, onChange }) {
  const { colors, scheme } = useTheme();
  const translateX = useEased(1, { from: shakes ? 0 : 1, duration: 500 }).interpolate(SHAKE);
  const idleEdge = invalid ? colors.danger : colors.border;

  return (
    <Animated.View style={{ transform: [{ translateX }], opacity: disabled ? 0.5 : 1 }}>
      <DigitBoxes
        inputCount={codeDigits}
        handleTextChange={onChange}
        disabled={disabled}
        autoFocus={!disabled}
        aria-label={twoStepText.boxes}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        maxLength={codeDigits * 2}
        selectTextOnFocus
        tintColor={disabled ? idleEdge : colors.accentText}
        offTintColor={idleEdge}
        containerStyle={{ justifyContent: 'center', gap: 8 }}
        textInputStyle={{
          flex: 1,
          minWidth: 0,
          height: 60,
          margin: 0,
          borderWidth: 1,
          borderBottomWidth: 1,
          borderRadius: 14,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: textStyles.title.fontFamily,
          fontWeight: 'normal',
        }}
      />
    </Animated.View>
  );
}
