import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { LIMITS } from '../../../domain/limits';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Tap } from '../../../shared/components/buttons/Tap';
import {
  Callout,
  ProblemCallout,
} from '../../../shared/components/feedback/Callout';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import { space } from '../../../shared/theme';
import { BrandFrame } from '../components/BrandFrame';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

const EXACT = {
  max: LIMITS.name,
  autoCorrect: false,
  autoCapitalize: 'none',
} as const;

export function SignInScreen(): ReactElement {
  const model = useSignInViewModel();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const [hidden, setHidden] = useState(true);

  return (
    <BrandFrame>
      <Txt as="title" role="heading">
        {model.waiting ? 'Sign in again' : 'Sign in'}
      </Txt>
      {!!model.waiting && (
        <Callout tone="warn" title="Nothing is lost" message={model.waiting} />
      )}
      <TextBox
        {...EXACT}
        {...model.field('company')}
        label="Company code"
        icon="domain"
        autoCapitalize="characters"
        returnKeyType="next"
        onSubmitEditing={() => email.current?.focus()}
      />
      <TextBox
        {...EXACT}
        {...model.field('email')}
        ref={email}
        label="E-mail"
        icon="email-outline"
        keyboardType="email-address"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <TextBox
        {...EXACT}
        {...model.field('password')}
        ref={password}
        label="Password"
        icon="lock-outline"
        secureTextEntry={hidden}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={model.submit}
        trailing={
          <Tap
            keepsKeyboard
            aria-label={hidden ? 'Show password' : 'Hide password'}
            onPress={() => setHidden(!hidden)}
            style={styles.eye}
          >
            <Glyph
              name={hidden ? 'eye-outline' : 'eye-off-outline'}
              ink="soft"
            />
          </Tap>
        }
      />
      <ProblemCallout problem={model.problem} />
      <BigButton
        label="Sign in"
        icon="login"
        busy={model.busy}
        onPress={model.submit}
      />
      {model.waiting ? (
        <BigButton look="plain" label="Not now" onPress={model.cancel} />
      ) : (
        <Txt as="small" ink="soft" centered>
          Your administrator issues accounts and resets passwords. Signing in
          needs signal.
        </Txt>
      )}
    </BrandFrame>
  );
}

const styles = StyleSheet.create({
  eye: { alignItems: 'center', marginRight: -space.md },
});
