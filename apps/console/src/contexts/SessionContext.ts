import type { District, Profile } from '@headgate/domain';
import { createSafeContext } from '@mantine/core';

/** The signed-in administrator, with every district. */
export const [ProfileProvider, useProfile] = createSafeContext<Profile>(
  'useProfile requires a ProfileProvider',
);

/** The district in the URL. */
export const [DistrictProvider, useDistrict] = createSafeContext<District>(
  'useDistrict requires a DistrictProvider',
);
