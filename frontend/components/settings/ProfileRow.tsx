import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { createStyleHook } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';

function getInitials(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function ProfileRow() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { freelancerName, taxId } = useAppData().settings;
  return (
    <ListCard>
      <ListRow
        title={freelancerName || t('settings.profile.missingName')}
        subtitle={taxId ? `${t('sheet.taxId')} ${taxId}` : t('settings.profile.hint')}
        leading={
          <View style={styles.avatar}>
            {freelancerName ? (
              <Text variant="strong" color="onPrimary" allowFontScaling={false}>
                {getInitials(freelancerName)}
              </Text>
            ) : (
              <Icon name="account-outline" color="onPrimary" />
            )}
          </View>
        }
        hasChevron
        onPress={() => navigation.navigate('Profile')}
      />
    </ListCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  avatar: {
    width: 44,
    height: 44,
    marginVertical: 2,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primary,
  },
}));
