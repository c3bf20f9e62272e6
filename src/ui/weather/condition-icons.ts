import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { WeatherCondition } from '../../domain/weather/weather-hour';
import type { IconComponent } from '../components';

export const CONDITION_ICONS: Record<WeatherCondition, IconComponent> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  heavy_rain: CloudRainWind,
  snow: Snowflake,
  thunderstorm: CloudLightning,
};
