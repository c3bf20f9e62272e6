/*
 * On a phone, a covered screen or an inactive tab keeps its layout and is not drawn. In a browser the router gives the
 * former `display: none`, under which a list measures its rows as 0 px and renders all of them, and paints the latter.
 */
[inert] {
  display: flex !important;
  content-visibility: hidden;
}
