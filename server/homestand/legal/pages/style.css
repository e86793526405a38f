body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
  background: #1c1c1f;
  color: #b4b4bc;
  font:
    1rem/1.7 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
}
header {
  justify-content: space-between;
}
nav {
  margin-top: 2.5rem;
  padding-top: 1rem;
  border-top: 1px solid #3f3f46;
}
h1,
h2,
strong {
  color: #f4f4f4;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}
h2 {
  margin: 2rem 0 0;
  font-size: 1.125rem;
}
ol,
ul {
  padding-left: 1.25rem;
}
li {
  margin: 0.5rem 0;
}
a {
  color: #f0a020;
}
