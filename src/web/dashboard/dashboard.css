@import '../shared/base.css';
@import '../shared/controls.css';
@import './board.css';
@import './wall-screen.css' (min-width: 60em) and (min-height: 35em);
