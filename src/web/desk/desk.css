@import '../station/station.css';
