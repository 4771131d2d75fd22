.spinner {
  display: inline-block;
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
