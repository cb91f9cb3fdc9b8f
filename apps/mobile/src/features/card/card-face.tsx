import { useLingui } from '@lingui/react/macro';
import { cardContent, type CardDesign } from '@mileage/core/card/content';
import { FACE, type FacePart } from '@mileage/core/card/face';
import { faceOf } from '@mileage/core/card/themes';
import { Image, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useBusiness } from '../../runtime';
import { FONTS, themedStyles } from '../../ui';
import { useLogo } from './use-logo';

function Part({ part }: { part: FacePart }) {
  switch (part.kind) {
    case 'box':
      return (
        <View style={part.style}>
          {part.parts.map((child, index) => (
            <Part key={index} part={child} />
          ))}
        </View>
      );
    case 'words':
      // It shows what customers will see, so the owner's text size doesn't apply.
      return (
        <Text allowFontScaling={false} style={[{ fontFamily: FONTS.semibold }, part.style]}>
          {part.text}
        </Text>
      );
    case 'logo':
      return <Image aria-hidden source={{ uri: part.uri }} style={part.style} />;
    case 'ornament':
      return (
        <View aria-hidden style={[{ position: 'absolute' }, part.place]}>
          <Svg width="100%" height="100%" viewBox={part.viewBox} preserveAspectRatio="none">
            {part.shapes.map(({ path, fill }) => (
              <Path key={path} d={path} fill={fill} />
            ))}
          </Svg>
        </View>
      );
  }
}

/** The card as its public page shows it. */
export function CardFace({ design }: { design: CardDesign }) {
  const { t } = useLingui();
  const styles = useStyles();
  const content = cardContent(design, useBusiness());
  const logo = useLogo(design.logoId);
  return (
    <View accessible role="figure" accessibilityHint={t`Preview of your card`} style={styles.frame}>
      <Part part={faceOf({ ...content, logo })} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    maxWidth: FACE.maxWidth,
    overflow: 'hidden',
    borderRadius: FACE.radius,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.hairline,
  },
}));
