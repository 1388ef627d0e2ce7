@import './layout.css';
@import './cards.css';
