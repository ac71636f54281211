import type { City } from '@hjs/domain/schemas/city';
import { useState } from 'react';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { Banner } from '@/components/feedback/Banner';
import { toast } from '@/components/feedback/toast';
import { cityLabel, CitySheet } from '@/components/form/CityField';

/** Without a home, no local job earns the distance points. */
export function HomeCityOffer() {
  const { homeLat } = useProfile();
  const { mutateAsync: update } = useUpdateProfile();
  const [choosing, setChoosing] = useState(false);
  if (homeLat !== null) return null;

  const save = (city: City) =>
    void update({ homeCity: cityLabel(city), homeLat: city.lat, homeLng: city.lng }).catch(
      toast.error,
    );
  return (
    <>
      <Banner
        icon="location"
        message="See nearby jobs first"
        action={{ label: 'Add home city', onPress: () => setChoosing(true) }}
      />
      {choosing && <CitySheet title="Home city" onPick={save} onClose={() => setChoosing(false)} />}
    </>
  );
}
