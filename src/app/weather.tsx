export { WeatherScreen as default } from '../ui/weather/weather-screen';
