@import '../shared/base.css';
@import '../shared/controls.css';
@import './tiles.css';
@import './wall-screen.css' (min-width: 960px) and (min-height: 560px) and (orientation: landscape);
